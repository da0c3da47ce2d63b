package dns

import (
	"errors"

	"golang.org/x/net/dns/dnsmessage"
)

const (
	// minUDPSize is the response size that every client accepts (RFC 1035).
	minUDPSize = 512
	// advertisedUDPSize is the EDNS size in the responses that we build.
	advertisedUDPSize = 1232
)

var errNotQuery = errors.New("DNS message is not a query")

// A query holds the parts of a DNS query that its response depends on.
type query struct {
	header dnsmessage.Header
	// questions is empty if the message is malformed after its header.
	questions  []dnsmessage.Question
	hasEDNS    bool
	maxUDPSize int
}

// parseQuery fails only for a message that must not be answered.
func parseQuery(message []byte) (query, error) {
	var parser dnsmessage.Parser
	header, err := parser.Start(message)
	if err != nil {
		return query{}, err
	}
	if header.Response {
		return query{}, errNotQuery
	}
	parsed := query{header: header, maxUDPSize: minUDPSize}

	question, err := parser.Question()
	if err != nil {
		return parsed, nil //nolint:nilerr // It is answered with FORMERR.
	}
	parsed.questions = []dnsmessage.Question{question}

	if size, ok := findEDNSSize(&parser); ok {
		parsed.hasEDNS = true
		parsed.maxUDPSize = max(size, minUDPSize)
	}
	return parsed, nil
}

func findEDNSSize(parser *dnsmessage.Parser) (size int, ok bool) {
	if errors.Join(parser.SkipAllQuestions(), parser.SkipAllAnswers(), parser.SkipAllAuthorities()) != nil {
		return 0, false
	}
	for {
		record, err := parser.AdditionalHeader()
		if err != nil {
			return 0, false
		}
		if record.Type == dnsmessage.TypeOPT {
			return int(record.Class), true
		}
		if parser.SkipAdditional() != nil {
			return 0, false
		}
	}
}

// buildEmptyResponse returns a response with no records, or nil if the
// question cannot be encoded.
func (q query) buildEmptyResponse(code dnsmessage.RCode, isTruncated bool) []byte {
	response := dnsmessage.Message{
		Header: dnsmessage.Header{
			ID:                 q.header.ID,
			Response:           true,
			OpCode:             q.header.OpCode,
			Truncated:          isTruncated,
			RecursionDesired:   q.header.RecursionDesired,
			RecursionAvailable: true,
			RCode:              code,
		},
		Questions: q.questions,
	}
	if q.hasEDNS {
		response.Additionals = []dnsmessage.Resource{{
			Header: dnsmessage.ResourceHeader{Name: dnsmessage.MustNewName("."), Class: advertisedUDPSize},
			Body:   &dnsmessage.OPTResource{},
		}}
	}
	packed, err := response.Pack()
	if err != nil {
		return nil
	}
	return packed
}
