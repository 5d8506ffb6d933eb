package realtime

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// clientIndex maps a user id or a group id to a set of clients.
type clientIndex map[uuid.UUID]map[*client]struct{}

func (i clientIndex) add(key uuid.UUID, c *client) {
	if i[key] == nil {
		i[key] = map[*client]struct{}{}
	}
	i[key][c] = struct{}{}
}

func (i clientIndex) remove(key uuid.UUID, c *client) {
	delete(i[key], c)
	if len(i[key]) == 0 {
		delete(i, key)
	}
}

// rooms indexes the connected clients by user and by group. It is safe for concurrent use.
type rooms struct {
	mutex    sync.RWMutex
	groupIDs map[*client][]uuid.UUID
	byUser   clientIndex
	byGroup  clientIndex
}

func newRooms() *rooms {
	return &rooms{groupIDs: map[*client][]uuid.UUID{}, byUser: clientIndex{}, byGroup: clientIndex{}}
}

// addClient registers c in no room.
func (r *rooms) addClient(c *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.groupIDs[c] = nil
	r.byUser.add(c.userID, c)
}

func (r *rooms) removeClient(c *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.leaveRooms(c)
	r.byUser.remove(c.userID, c)
	delete(r.groupIDs, c)
}

// setRooms replaces the rooms of c. It has no effect on a client that was removed.
func (r *rooms) setRooms(c *client, groupIDs []uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if _, isRegistered := r.groupIDs[c]; !isRegistered {
		return
	}
	r.leaveRooms(c)
	r.groupIDs[c] = groupIDs
	for _, groupID := range groupIDs {
		r.byGroup.add(groupID, c)
	}
}

// leaveRooms requires the write lock.
func (r *rooms) leaveRooms(c *client) {
	for _, groupID := range r.groupIDs[c] {
		r.byGroup.remove(groupID, c)
	}
}

func (r *rooms) listClients() []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.groupIDs))
}

func (r *rooms) listUserClients(userID uuid.UUID) []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.byUser[userID]))
}

func (r *rooms) listGroupClients(groupID uuid.UUID) []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.byGroup[groupID]))
}
