// Package quota counts the use of a bounded resource.
package quota

import "sync"

// A Quota grants units of a resource up to a limit. It is safe for concurrent
// use.
type Quota struct {
	parent *Quota
	limit  int

	mutex sync.Mutex
	used  int
}

// New returns a Quota of limit units.
func New(limit int) *Quota {
	return &Quota{limit: limit}
}

// NewChild returns a Quota of limit units, each of which also counts against q.
func (q *Quota) NewChild(limit int) *Quota {
	return &Quota{parent: q, limit: limit}
}

// Acquire takes count units and reports true, or takes none and reports false.
func (q *Quota) Acquire(count int) bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.used+count > q.limit {
		return false
	}
	if q.parent != nil && !q.parent.Acquire(count) {
		return false
	}
	q.used += count
	return true
}

// Release returns count acquired units.
func (q *Quota) Release(count int) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.used -= count
	if q.parent != nil {
		q.parent.Release(count)
	}
}

// CountUsed returns the number of acquired units.
func (q *Quota) CountUsed() int {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return q.used
}

// CountAvailable returns the largest count that Acquire would grant.
func (q *Quota) CountAvailable() int {
	available := q.limit - q.CountUsed()
	if q.parent != nil {
		return min(available, q.parent.CountAvailable())
	}
	return available
}
