package upstream

import (
	"errors"
	"io"
	"net"
	"sync/atomic"
	"syscall"

	"gvisor.dev/gvisor/pkg/buffer"
)

// A Stream is an upstream TCP connection. One goroutine may read while another
// writes; Close and Reset unblock both.
type Stream struct {
	conn          *net.TCPConn
	rawConn       syscall.RawConn
	isWriteClosed atomic.Bool
}

func newStream(conn *net.TCPConn) (*Stream, error) {
	rawConn, err := conn.SyscallConn()
	if err != nil {
		return nil, errors.Join(err, conn.Close())
	}
	return &Stream{conn: conn, rawConn: rawConn}, nil
}

// ReadChunk waits for data and returns up to maxSize bytes, which the caller
// releases. It holds no buffer while it waits. It returns io.EOF after the
// server's FIN.
func (s *Stream) ReadChunk(maxSize int) (*buffer.View, error) {
	var chunk *buffer.View
	var readErr error
	err := s.rawConn.Read(func(descriptor uintptr) bool {
		chunk, readErr = s.readAvailable(int(descriptor), maxSize)
		return !errors.Is(readErr, syscall.EAGAIN)
	})
	if err != nil {
		return nil, err
	}
	return chunk, readErr
}

func (s *Stream) readAvailable(descriptor, maxSize int) (*buffer.View, error) {
	scratch := readBuffers.Get().(*readBuffer)
	defer readBuffers.Put(scratch)

	size, err := syscall.Read(descriptor, scratch[:min(maxSize, len(scratch))])
	if err != nil {
		return nil, err
	}
	if size > 0 {
		return buffer.NewViewWithData(scratch[:size]), nil
	}
	// The kernel reports a reset once. If Write received that report, a read
	// looks like a FIN, except that the socket is no longer connected.
	if _, err := syscall.Getpeername(descriptor); err != nil && !s.isWriteClosed.Load() {
		return nil, syscall.ECONNRESET
	}
	return nil, io.EOF
}

// Write blocks until the kernel has accepted all of data.
func (s *Stream) Write(data []byte) (int, error) {
	return s.conn.Write(data)
}

// CloseWrite sends FIN after the data already written.
func (s *Stream) CloseWrite() error {
	s.isWriteClosed.Store(true)
	return s.conn.CloseWrite()
}

// Close releases the socket. The kernel still delivers the data written.
func (s *Stream) Close() {
	_ = s.conn.Close()
}

// Reset sends RST and releases the socket. It does nothing after Close.
func (s *Stream) Reset() {
	_ = s.conn.SetLinger(0)
	s.Close()
}
