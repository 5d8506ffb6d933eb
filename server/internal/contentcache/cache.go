// Package contentcache keeps decoded content in memory, so that the members of a group share one load of it.
//
// A value is valid for one version of its group, which each request reads from the content_versions table. Database
// triggers replace that version in the transaction of a change, so no instance serves a value that a commit has outdated.
// The cache authorizes nothing: a caller asks only for what the database has just listed for its viewer.
package contentcache

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/maypok86/otter/v2"
	"github.com/segmentio/encoding/json"

	"cubby/server/internal/db"
)

const (
	// maxWeightBytes bounds each Cache. A value weighs the length of its JSON encoding.
	maxWeightBytes = 8 << 20
	// idleTimeout bounds the time for which deleted content stays in memory.
	idleTimeout = 10 * time.Minute
)

// Cache holds one value for each key. Values are shared between requests and must not be modified.
type Cache[Key comparable, Value any] struct {
	queries *db.Queries
	entries *otter.Cache[Key, entry[Value]]
}

type entry[Value any] struct {
	version uuid.UUID
	value   Value
}

// New returns an empty Cache. Value must be encodable as JSON, with its content in exported fields.
func New[Key comparable, Value any](queries *db.Queries) *Cache[Key, Value] {
	return &Cache[Key, Value]{queries: queries, entries: otter.Must(&otter.Options[Key, entry[Value]]{
		MaximumWeight:    maxWeightBytes,
		Weigher:          computeWeight[Key, Value],
		ExpiryCalculator: otter.ExpiryAccessing[Key, entry[Value]](idleTimeout),
	})}
}

func computeWeight[Key comparable, Value any](_ Key, entry entry[Value]) uint32 {
	encoded, err := json.Marshal(entry.value)
	if err != nil {
		// The cache drops a value that exceeds its bound.
		return maxWeightBytes + 1
	}
	return uint32(len(encoded))
}

// Load returns the values of keys at version, which the caller has read from the database. It calls loadMissing at
// most once, with the keys that are not cached. A key that loadMissing omits is absent from the result.
func (c *Cache[Key, Value]) Load(
	ctx context.Context, version db.ContentVersion, keys []Key, loadMissing func([]Key) (map[Key]Value, error),
) (map[Key]Value, error) {
	values := make(map[Key]Value, len(keys))
	var missingKeys []Key
	for _, key := range keys {
		if entry, exists := c.entries.GetIfPresent(key); exists && entry.version == version.Version {
			values[key] = entry.value
		} else {
			missingKeys = append(missingKeys, key)
		}
	}
	if len(missingKeys) == 0 {
		return values, nil
	}
	loaded, err := loadMissing(missingKeys)
	if err != nil {
		return nil, err
	}
	maps.Copy(values, loaded)
	return values, c.storeIfCurrent(ctx, version, loaded)
}

// storeIfCurrent drops values if a commit has replaced version. They may then include that commit's content,
// which another request that was authorized at version must not receive.
func (c *Cache[Key, Value]) storeIfCurrent(ctx context.Context, version db.ContentVersion, values map[Key]Value) error {
	isCurrent, err := c.queries.IsContentVersionCurrent(ctx, db.IsContentVersionCurrentParams(version))
	if err != nil {
		return fmt.Errorf("check content version of group %s: %w", version.GroupID, err)
	}
	if isCurrent {
		for key, value := range values {
			c.entries.Set(key, entry[Value]{version: version.Version, value: value})
		}
	}
	return nil
}
