// Package contentcache keeps decoded content in memory, so that the members of a group share one load of it.
//
// A value is valid for one version of its group, which each request reads from the content_versions table. Database
// triggers replace that version in the transaction of a change, so no instance serves a value that a commit has outdated.
// The cache authorizes nothing: a caller asks only for what the database has just listed for its viewer.
package contentcache

import (
	"time"

	"github.com/google/uuid"
	"github.com/maypok86/otter/v2"
	"github.com/segmentio/encoding/json"
)

const (
	// maxWeightBytes bounds each Cache. A value weighs the length of its JSON encoding.
	maxWeightBytes = 8 << 20
	// idleTimeout bounds the time for which deleted content stays in memory.
	idleTimeout = 10 * time.Minute
)

// Cache holds one value for each key. Values are shared between requests and must not be modified.
type Cache[Key comparable, Value any] struct {
	entries *otter.Cache[Key, entry[Value]]
}

type entry[Value any] struct {
	version uuid.UUID
	value   Value
}

// New returns an empty Cache. Value must be encodable as JSON, with its content in exported fields.
func New[Key comparable, Value any]() *Cache[Key, Value] {
	return &Cache[Key, Value]{entries: otter.Must(&otter.Options[Key, entry[Value]]{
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

// Get returns the value that was stored for key at version.
func (c *Cache[Key, Value]) Get(version uuid.UUID, key Key) (value Value, exists bool) {
	entry, exists := c.entries.GetIfPresent(key)
	if !exists || entry.version != version {
		return value, false
	}
	return entry.value, true
}

// Set stores value for key. The caller must have read version before it loaded value.
func (c *Cache[Key, Value]) Set(version uuid.UUID, key Key, value Value) {
	c.entries.Set(key, entry[Value]{version: version, value: value})
}

// Load returns the values of keys at version. It calls loadMissing at most once, with the keys that are not cached,
// and stores its result. A key that loadMissing omits is absent from the result.
func (c *Cache[Key, Value]) Load(version uuid.UUID, keys []Key, loadMissing func([]Key) (map[Key]Value, error)) (map[Key]Value, error) {
	values := make(map[Key]Value, len(keys))
	var missingKeys []Key
	for _, key := range keys {
		if value, exists := c.Get(version, key); exists {
			values[key] = value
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
	for key, value := range loaded {
		c.Set(version, key, value)
		values[key] = value
	}
	return values, nil
}
