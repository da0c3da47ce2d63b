package tunnel

import (
	"cmp"
	"encoding/hex"
	"net/netip"
	"strconv"
	"strings"

	"golang.zx2c4.com/wireguard/device"
)

// deviceCounters is what the WireGuard device reports about one peer.
type deviceCounters struct {
	rxBytes         uint64
	txBytes         uint64
	lastHandshakeMs int64
	endpoint        netip.AddrPort
}

// add returns the counters of period c followed by period later.
func (c deviceCounters) add(later deviceCounters) deviceCounters {
	return deviceCounters{
		rxBytes:         c.rxBytes + later.rxBytes,
		txBytes:         c.txBytes + later.txBytes,
		lastHandshakeMs: cmp.Or(later.lastHandshakeMs, c.lastHandshakeMs),
		endpoint:        cmp.Or(later.endpoint, c.endpoint),
	}
}

// readDeviceCounters returns the counters by public key. The device exposes
// them only as text (https://www.wireguard.com/xplatform/), which it writes to
// memory and in a fixed format, so neither reading nor parsing can fail.
func readDeviceCounters(wireGuardDevice *device.Device) map[Key]deviceCounters {
	text, _ := wireGuardDevice.IpcGet()
	countersByKey := make(map[Key]deviceCounters)
	var publicKey Key
	var counters deviceCounters
	for line := range strings.SplitSeq(text, "\n") {
		name, value, _ := strings.Cut(line, "=")
		switch name {
		case "public_key":
			_, _ = hex.Decode(publicKey[:], []byte(value))
			counters = deviceCounters{}
		case "endpoint":
			counters.endpoint, _ = netip.ParseAddrPort(value)
		case "last_handshake_time_sec":
			counters.lastHandshakeMs += int64(parseCounter(value)) * 1000
		case "last_handshake_time_nsec":
			counters.lastHandshakeMs += int64(parseCounter(value)) / 1e6
		case "tx_bytes":
			counters.txBytes = parseCounter(value)
		case "rx_bytes":
			counters.rxBytes = parseCounter(value)
		case "allowed_ip":
			// Each peer has one, and it is the peer's last line.
			countersByKey[publicKey] = counters
		}
	}
	return countersByKey
}

func parseCounter(text string) uint64 {
	value, _ := strconv.ParseUint(text, 10, 64)
	return value
}
