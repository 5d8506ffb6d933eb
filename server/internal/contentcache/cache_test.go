package contentcache_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cubby/server/api"
	"cubby/server/dev/apitest"
	"cubby/server/internal/contentcache"
	"cubby/server/internal/db"
)

func readVersion(t *testing.T, group *apitest.Group) db.ContentVersion {
	t.Helper()
	versions := apitest.QueryColumn[uuid.UUID](t, group.Server, "SELECT version FROM content_versions")
	return db.ContentVersion{GroupID: group.ID, Version: versions[0]}
}

// loadText returns the cached text, or else the result of loadMissing.
func loadText(t *testing.T, cache *contentcache.Cache[int, string], version db.ContentVersion, loadMissing func() string) string {
	t.Helper()
	values, err := cache.Load(t.Context(), version, []int{1}, func([]int) (map[int]string, error) {
		return map[int]string{1: loadMissing()}, nil
	})
	require.NoError(t, err)
	return values[1]
}

func TestLoadReusesValueOfTheSameVersion(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	cache, version := contentcache.New[int, string](group.Server.Store.Queries), readVersion(t, group)
	loadText(t, cache, version, func() string { return "first" })

	actual := loadText(t, cache, version, func() string { return "second" })

	require.Equal(t, "first", actual)
}

func TestLoadDoesNotStoreValueIfACommitOverlapsTheLoad(t *testing.T) {
	t.Parallel()
	group := apitest.NewGroup(t)
	cache, version := contentcache.New[int, string](group.Server.Store.Queries), readVersion(t, group)
	loadText(t, cache, version, func() string { return group.Admin.CreatePost(t, group, api.PostInput{Text: "first"}).Text })

	actual := loadText(t, cache, version, func() string { return "second" })

	require.Equal(t, "second", actual)
}
