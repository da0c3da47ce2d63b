package control

import (
	"errors"
	"fmt"
	"os"
	"os/signal"
	"runtime"
	"runtime/debug"
	"syscall"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/upstream"
)

// RunProcess configures the Go runtime for forwarding, then serves stdin and
// stdout with the default limits until stdin closes.
func RunProcess(network upstream.Network) error {
	// A packet passes through several goroutines. On one thread, a handoff
	// wakes no other core.
	runtime.GOMAXPROCS(1)

	// Most of the heap is pooled buffers, and a transfer makes little garbage.
	// The default of 100 would let that garbage double the memory in use.
	debug.SetGCPercent(40)

	// The app may close stdout just before stdin.
	signal.Ignore(syscall.SIGPIPE)

	// A blocking read or write would stall that thread until the runtime
	// replaced it. os.NewFile registers a non-blocking file with the poller.
	if err := errors.Join(syscall.SetNonblock(syscall.Stdin, true), syscall.SetNonblock(syscall.Stdout, true)); err != nil {
		return fmt.Errorf("make stdin and stdout non-blocking: %w", err)
	}
	stdin := os.NewFile(uintptr(syscall.Stdin), "stdin")
	stdout := os.NewFile(uintptr(syscall.Stdout), "stdout")
	Serve(stdin, stdout, network, forward.GetDefaultLimits())
	return nil
}
