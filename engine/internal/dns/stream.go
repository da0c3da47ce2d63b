package dns

import (
	"context"
	"encoding/binary"
	"io"
	"net"
	"time"
)

const (
	streamIdleTimeout = 30 * time.Second
	// maxStreamQuerySize bounds the memory that a length prefix can claim.
	maxStreamQuerySize = 4096
)

// ServeStream answers the length-prefixed queries on conn in order (RFC 7766).
// It returns when conn ends, is idle or carries anything but a query. The
// caller closes conn.
func (r *Responder) ServeStream(ctx context.Context, conn net.Conn) {
	for {
		if conn.SetDeadline(time.Now().Add(streamIdleTimeout+r.Timeout)) != nil {
			return
		}
		var size uint16
		if binary.Read(conn, binary.BigEndian, &size) != nil || size > maxStreamQuerySize {
			return
		}
		message := make([]byte, size)
		if _, err := io.ReadFull(conn, message); err != nil {
			return
		}
		response := r.answerStreamQuery(ctx, message)
		if response == nil {
			return
		}
		prefix := binary.BigEndian.AppendUint16(nil, uint16(len(response)))
		if _, err := conn.Write(append(prefix, response...)); err != nil {
			return
		}
	}
}
