// Package testbed runs the engine, real wireguard-go clients and servers for
// tests. It needs no root, and no traffic leaves the loopback interface.
package testbed

import (
	"testing"
	"time"
)

// Timeout bounds every wait. It is long because only a failing test reaches it.
const Timeout = 60 * time.Second

const pollInterval = 5 * time.Millisecond

// WaitUntil polls isMet, and fails the test if it stays false.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(Timeout)
	for !isMet() {
		if time.Now().After(deadline) {
			t.Fatalf("timed out waiting until %s", description)
		}
		time.Sleep(pollInterval)
	}
}

// ReceiveValue returns the next value from values, or fails the test.
func ReceiveValue[T any](t testing.TB, values <-chan T) T {
	t.Helper()
	select {
	case value := <-values:
		return value
	case <-time.After(Timeout):
		t.Fatalf("timed out waiting for a %T", *new(T))
		panic("unreachable")
	}
}
