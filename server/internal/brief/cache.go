package brief

import (
	"maps"
	"sync"
	"time"
)

// Editions never change, so the lifetime only bounds how long a replica serves a deleted one.
const cacheLifetime = time.Minute

type cacheEntry struct {
	edition   Edition
	expiresAt time.Time
}

// editionCache is safe for concurrent use. Its zero value is empty.
type editionCache struct {
	mutex       sync.Mutex
	entryByDate map[string]cacheEntry
}

func (cache *editionCache) get(date time.Time) (Edition, bool) {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	entry := cache.entryByDate[formatDate(date)]
	return entry.edition, time.Now().Before(entry.expiresAt)
}

func (cache *editionCache) add(edition Edition) {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if cache.entryByDate == nil {
		cache.entryByDate = map[string]cacheEntry{}
	}
	now := time.Now()
	maps.DeleteFunc(cache.entryByDate, func(_ string, entry cacheEntry) bool { return now.After(entry.expiresAt) })
	cache.entryByDate[formatDate(edition.Date)] = cacheEntry{edition: edition, expiresAt: now.Add(cacheLifetime)}
}
