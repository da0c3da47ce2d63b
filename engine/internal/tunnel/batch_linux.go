package tunnel

import (
	"encoding/binary"
	"net"
	"net/netip"
	"syscall"
	"unsafe"

	"golang.org/x/sys/unix"
)

// A batchIO moves up to batchSize datagrams per system call, for one goroutine
// at a time. golang.org/x/net/ipv4 has the same calls, but moves one datagram
// at a time when GOOS is android.
type batchIO struct {
	rawConn   syscall.RawConn
	messages  [batchSize]multiMessageHeader
	vectors   [batchSize]unix.Iovec
	addresses [batchSize]unix.RawSockaddrInet4
}

// A multiMessageHeader is Linux's struct mmsghdr.
type multiMessageHeader struct {
	header unix.Msghdr
	size   uint32
}

func newBatchIO(socket *net.UDPConn) *batchIO {
	// This fails only for a UDPConn that was never opened.
	rawConn, _ := socket.SyscallConn()
	b := &batchIO{rawConn: rawConn}
	for index := range b.messages {
		header := &b.messages[index].header
		header.Name = (*byte)(unsafe.Pointer(&b.addresses[index]))
		header.Namelen = unix.SizeofSockaddrInet4
		header.Iov = &b.vectors[index]
		header.SetIovlen(1)
	}
	return b
}

// receive waits for a datagram, reads as many as are queued, and calls handle
// for each buffer that it filled.
func (b *batchIO) receive(buffers [][]byte, handle func(index, size int, source netip.AddrPort)) (int, error) {
	count, err := b.transfer(b.rawConn.Read, unix.SYS_RECVMMSG, buffers)
	for index := range count {
		address := &b.addresses[index]
		port := binary.BigEndian.Uint16(getPortBytes(address))
		handle(index, int(b.messages[index].size), netip.AddrPortFrom(netip.AddrFrom4(address.Addr), port))
	}
	return count, err
}

// send waits for space in the socket, and returns how many of buffers it sent.
func (b *batchIO) send(buffers [][]byte, destination netip.AddrPort) (int, error) {
	address := unix.RawSockaddrInet4{Family: unix.AF_INET, Addr: destination.Addr().As4()}
	binary.BigEndian.PutUint16(getPortBytes(&address), destination.Port())
	for index := range buffers {
		b.addresses[index] = address
	}
	return b.transfer(b.rawConn.Write, unix.SYS_SENDMMSG, buffers)
}

// getPortBytes exposes the port, which the kernel keeps in network byte order.
func getPortBytes(address *unix.RawSockaddrInet4) []byte {
	return (*[2]byte)(unsafe.Pointer(&address.Port))[:]
}

// transfer makes systemCall each time that poll finds the socket ready, until
// it no longer reports EAGAIN.
func (b *batchIO) transfer(poll func(func(descriptor uintptr) bool) error, systemCall uintptr, buffers [][]byte) (int, error) {
	for index, buffer := range buffers {
		b.vectors[index].Base = unsafe.SliceData(buffer)
		b.vectors[index].SetLen(len(buffer))
	}
	var count uintptr
	var errno syscall.Errno
	err := poll(func(descriptor uintptr) bool {
		count, _, errno = unix.Syscall6(systemCall, descriptor, uintptr(unsafe.Pointer(&b.messages[0])), uintptr(len(buffers)), 0, 0, 0)
		return errno != unix.EAGAIN
	})
	if err != nil {
		return 0, err
	}
	if errno != 0 {
		return 0, errno
	}
	return int(count), nil
}
