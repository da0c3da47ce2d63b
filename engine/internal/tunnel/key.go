package tunnel

import (
	"encoding/base64"
	"errors"

	"golang.org/x/crypto/curve25519"
)

// A Key is a WireGuard private, public or preshared key. Its text form is
// base64.
type Key [32]byte

// UnmarshalText implements encoding.TextUnmarshaler. Its error omits text.
func (k *Key) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.AppendDecode(nil, text)
	if err != nil || len(decoded) != len(k) {
		return errors.New("a key must be 32 bytes in base64")
	}
	*k = Key(decoded)
	return nil
}

// MarshalText implements encoding.TextMarshaler.
func (k Key) MarshalText() ([]byte, error) {
	return base64.StdEncoding.AppendEncode(nil, k[:]), nil
}

// DerivePublicKey returns the public key of the private key k.
func (k Key) DerivePublicKey() Key {
	var publicKey [32]byte
	curve25519.ScalarBaseMult(&publicKey, (*[32]byte)(&k))
	return publicKey
}
