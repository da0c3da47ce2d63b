// Package testdns builds and answers DNS messages for tests.
package testdns

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/dns/dnsmessage"
)

// QueryID is the ID of every query from BuildQuery.
const QueryID = 0x1234

// Record is the answer of every resolver from NewResolver.
var Record = dnsmessage.AResource{A: [4]byte{203, 0, 113, 1}}

// BuildQuery returns a query, with an EDNS record unless ednsSize is 0.
func BuildQuery(recordType dnsmessage.Type, ednsSize uint16) []byte {
	query := dnsmessage.Message{
		Header:    dnsmessage.Header{ID: QueryID, RecursionDesired: true},
		Questions: []dnsmessage.Question{{Name: dnsmessage.MustNewName("example.test."), Type: recordType, Class: dnsmessage.ClassINET}},
	}
	if ednsSize != 0 {
		query.Additionals = []dnsmessage.Resource{{
			Header: dnsmessage.ResourceHeader{Name: dnsmessage.MustNewName("."), Class: dnsmessage.Class(ednsSize)},
			Body:   &dnsmessage.OPTResource{},
		}}
	}
	packed, err := query.Pack()
	if err != nil {
		panic(err)
	}
	return packed
}

// NewResolver returns a resolver that answers with recordCount records, of 16
// bytes each, and with an ID that is not the query's.
func NewResolver(recordCount int) func(context.Context, []byte) ([]byte, error) {
	return func(_ context.Context, query []byte) ([]byte, error) {
		var message dnsmessage.Message
		if err := message.Unpack(query); err != nil {
			return nil, err
		}
		message.Response = true
		message.ID++
		for range recordCount {
			message.Answers = append(message.Answers, dnsmessage.Resource{
				Header: dnsmessage.ResourceHeader{Name: message.Questions[0].Name, Class: dnsmessage.ClassINET},
				Body:   new(Record),
			})
		}
		return message.Pack()
	}
}

// ParseMessage returns the parsed message, or fails the test.
func ParseMessage(t testing.TB, packed []byte) dnsmessage.Message {
	t.Helper()
	var message dnsmessage.Message
	require.NoError(t, message.Unpack(packed))
	return message
}
