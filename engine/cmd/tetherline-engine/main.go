// Command tetherline-engine terminates the clients' WireGuard tunnels and
// forwards their IPv4 TCP and UDP through ordinary sockets. It takes no
// arguments: the app controls it with JSON-RPC on stdin and stdout, and stops
// it by closing stdin.
package main

import (
	"log"
	"os"

	"tetherline/engine/internal/control"
	"tetherline/engine/internal/upstream"
)

func main() {
	log.SetFlags(0)
	if len(os.Args) > 1 {
		log.Fatal("tetherline-engine takes no arguments; it reads JSON-RPC from stdin")
	}
	if err := control.RunProcess(upstream.SystemNetwork{}); err != nil {
		log.Fatal(err)
	}
}
