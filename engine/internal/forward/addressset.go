package forward

import "net/netip"

const addressGenerationSize = 512

// An addressSet holds at least the addressGenerationSize most recently added
// IPv4 addresses, and at most twice as many. The zero value is empty.
type addressSet struct {
	current  map[[4]byte]struct{}
	previous map[[4]byte]struct{}
}

func (s *addressSet) add(address netip.Addr) {
	if _, ok := s.current[address.As4()]; ok {
		return
	}
	if s.current == nil || len(s.current) == addressGenerationSize {
		s.previous, s.current = s.current, make(map[[4]byte]struct{})
	}
	s.current[address.As4()] = struct{}{}
}

func (s *addressSet) contains(address netip.Addr) bool {
	_, ok := s.current[address.As4()]
	if !ok {
		_, ok = s.previous[address.As4()]
	}
	return ok
}
