// Package faults tests the production binary under process, database, gateway and blob store failures.
//
// The tests need the "faults" build tag, PostgreSQL's programs and SeaweedFS's weed on PATH. Each one starts its own
// processes on loopback. `npm run test:faults` runs them.
package faults
