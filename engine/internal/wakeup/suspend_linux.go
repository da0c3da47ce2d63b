package wakeup

import (
	"syscall"
	"time"
	"unsafe"
)

// suspendThread sleeps without telling the scheduler, which would otherwise
// start another thread to poll the sockets. A signal ends the sleep early.
func suspendThread(duration time.Duration) {
	timespec := syscall.NsecToTimespec(duration.Nanoseconds())
	_, _, _ = syscall.RawSyscall(syscall.SYS_NANOSLEEP, uintptr(unsafe.Pointer(&timespec)), 0, 0)
}
