// Command tetherline-engine terminates the clients' WireGuard tunnels and
// forwards their IPv4 TCP and UDP through ordinary sockets. It takes no
// arguments: the app controls it with JSON-RPC on stdin and stdout, and stops
// it by closing stdin.
package main

import (
	"log"
	"os"
	"runtime"
	"syscall"

	"tetherline/engine/internal/control"
	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/upstream"
)

func main() {
	log.SetFlags(0)
	if len(os.Args) > 1 {
		log.Fatal("tetherline-engine takes no arguments; it reads JSON-RPC from stdin")
	}

	// A packet passes through several goroutines. On one thread each handoff
	// is a function call instead of a wakeup of another core.
	runtime.GOMAXPROCS(1)

	stdin := openNonblocking(syscall.Stdin, "stdin")
	stdout := openNonblocking(syscall.Stdout, "stdout")
	control.Serve(stdin, stdout, upstream.SystemNetwork{}, forward.GetDefaultLimits())
}

// openNonblocking registers descriptor with Go's poller. A blocking read or
// write would stall the only thread until the runtime replaced it.
func openNonblocking(descriptor int, name string) *os.File {
	if err := syscall.SetNonblock(descriptor, true); err != nil {
		log.Fatalf("make %s non-blocking: %v", name, err)
	}
	return os.NewFile(uintptr(descriptor), name)
}
