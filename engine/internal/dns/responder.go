// Package dns answers the queries that clients send to the tunnel's server
// address. It resolves nothing itself, caches nothing and logs nothing.
package dns

import (
	"context"
	"encoding/binary"
	"math"
	"time"

	"golang.org/x/net/dns/dnsmessage"

	"tetherline/engine/internal/quota"
)

// maxUDPPayloadSize is the largest payload of an IPv4 UDP datagram.
const maxUDPPayloadSize = 65507

// A ResolveFunc returns the response to query; both are DNS messages. It must
// return when ctx ends.
type ResolveFunc func(ctx context.Context, query []byte) ([]byte, error)

// A Responder answers one peer's queries. A query that fails, takes longer
// than Timeout or exceeds QueryQuota is answered with SERVFAIL.
type Responder struct {
	Resolve    ResolveFunc
	Timeout    time.Duration
	QueryQuota *quota.Quota
}

// AnswerDatagram answers a query received over UDP, truncating the response to
// the query's size limit. It does not block or retain message. It calls send
// at most once, possibly later and from another goroutine.
func (r *Responder) AnswerDatagram(ctx context.Context, message []byte, send func(response []byte)) {
	parsed, err := parseQuery(message)
	if err != nil {
		return
	}
	maxSize := min(parsed.maxUDPSize, maxUDPPayloadSize)
	if !r.QueryQuota.Acquire(1) {
		sendIfPresent(send, parsed.buildEmptyResponse(dnsmessage.RCodeServerFailure, false))
		return
	}
	message = append([]byte(nil), message...)
	go func() {
		response := r.buildResponse(ctx, parsed, message, maxSize)
		r.QueryQuota.Release(1)
		if ctx.Err() == nil {
			sendIfPresent(send, response)
		}
	}()
}

// answerStreamQuery returns the response to a query received over TCP, or nil
// if message is not a query.
func (r *Responder) answerStreamQuery(ctx context.Context, message []byte) []byte {
	parsed, err := parseQuery(message)
	if err != nil {
		return nil
	}
	if !r.QueryQuota.Acquire(1) {
		return parsed.buildEmptyResponse(dnsmessage.RCodeServerFailure, false)
	}
	defer r.QueryQuota.Release(1)
	return r.buildResponse(ctx, parsed, message, math.MaxUint16)
}

func (r *Responder) buildResponse(ctx context.Context, parsed query, message []byte, maxSize int) []byte {
	if len(parsed.questions) == 0 {
		return parsed.buildEmptyResponse(dnsmessage.RCodeFormatError, false)
	}
	// An IPv6 address would lead the client around the tunnel.
	if parsed.questions[0].Type == dnsmessage.TypeAAAA {
		return parsed.buildEmptyResponse(dnsmessage.RCodeSuccess, false)
	}

	ctx, cancel := context.WithTimeout(ctx, r.Timeout)
	defer cancel()
	response, err := r.Resolve(ctx, message)
	if err != nil {
		return parsed.buildEmptyResponse(dnsmessage.RCodeServerFailure, false)
	}
	header, err := new(dnsmessage.Parser).Start(response)
	if err != nil || !header.Response {
		return parsed.buildEmptyResponse(dnsmessage.RCodeServerFailure, false)
	}
	if len(response) > maxSize {
		return parsed.buildEmptyResponse(header.RCode, true)
	}
	// A response from the resolver's cache may carry another query's ID.
	binary.BigEndian.PutUint16(response, parsed.header.ID)
	return response
}

func sendIfPresent(send func(response []byte), response []byte) {
	if response != nil {
		send(response)
	}
}
