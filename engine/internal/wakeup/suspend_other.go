//go:build !linux

package wakeup

import "time"

// suspendThread does nothing on the systems that run the engine only for
// development.
func suspendThread(time.Duration) {}
