package upstream

import "sync"

// A readBuffer holds the largest UDP datagram.
type readBuffer [64 << 10]byte

// readBuffers are borrowed only while a socket is readable, so an idle flow
// holds none.
var readBuffers = sync.Pool{New: func() any { return new(readBuffer) }}
