package dns

import (
	"context"
	"encoding/binary"
	"io"
	"net"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/net/dns/dnsmessage"

	"tetherline/engine/internal/quota"
	"tetherline/engine/internal/testdns"
)

func newResponder(resolve ResolveFunc) *Responder {
	return &Responder{Resolve: resolve, Timeout: time.Minute, QueryQuota: quota.New(1)}
}

// answerDatagram returns nil if message gets no response.
func answerDatagram(t *testing.T, resolve ResolveFunc, message []byte) (response []byte) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		responder := newResponder(resolve)
		responder.AnswerDatagram(t.Context(), message, func(sent []byte) { response = sent })
		synctest.Wait()
		require.Zero(t, responder.QueryQuota.CountUsed())
	})
	return response
}

func exchangeMessage(t *testing.T, resolve ResolveFunc, message []byte) dnsmessage.Message {
	t.Helper()
	return testdns.ParseMessage(t, answerDatagram(t, resolve, message))
}

func TestResponseHasTheQuerysID(t *testing.T) {
	response := exchangeMessage(t, testdns.NewResolver(1), testdns.BuildQuery(dnsmessage.TypeA, 0))
	require.EqualValues(t, testdns.QueryID, response.ID)
}

func TestAAAAQueryGetsNoDataWithoutResolving(t *testing.T) {
	response := exchangeMessage(t, nil, testdns.BuildQuery(dnsmessage.TypeAAAA, 0))

	require.Equal(t, dnsmessage.RCodeSuccess, response.RCode)
	require.Len(t, response.Questions, 1)
	require.Empty(t, response.Answers)
}

func TestResponseIsTruncatedOnlyAboveTheQuerysSizeLimit(t *testing.T) {
	for name, test := range map[string]struct {
		ednsSize    uint16
		recordCount int
		isTruncated bool
	}{
		"510 bytes without EDNS": {0, 30, false},
		"526 bytes without EDNS": {0, 31, true},
		"within the EDNS size":   {1232, 70, false},
		"above the EDNS size":    {1232, 80, true},
		"EDNS size below 512":    {100, 20, false},
	} {
		t.Run(name, func(t *testing.T) {
			response := exchangeMessage(t, testdns.NewResolver(test.recordCount), testdns.BuildQuery(dnsmessage.TypeA, test.ednsSize))

			require.Equal(t, test.isTruncated, response.Truncated)
			require.Equal(t, test.isTruncated, len(response.Answers) == 0)
			require.Equal(t, test.ednsSize != 0, len(response.Additionals) == 1)
		})
	}
}

func TestMalformedResolverResponseGivesServerFailure(t *testing.T) {
	resolve := func(context.Context, []byte) ([]byte, error) { return []byte{1}, nil }
	response := exchangeMessage(t, resolve, testdns.BuildQuery(dnsmessage.TypeA, 0))
	require.Equal(t, dnsmessage.RCodeServerFailure, response.RCode)
}

func TestQueryWithMalformedQuestionGivesFormatError(t *testing.T) {
	response := exchangeMessage(t, nil, testdns.BuildQuery(dnsmessage.TypeA, 0)[:15])
	require.Equal(t, dnsmessage.RCodeFormatError, response.RCode)
}

func TestResponseMessageIsNotAnswered(t *testing.T) {
	message, err := testdns.NewResolver(1)(t.Context(), testdns.BuildQuery(dnsmessage.TypeA, 0))
	require.NoError(t, err)
	require.Nil(t, answerDatagram(t, nil, message))
}

func FuzzAnswerDatagram(f *testing.F) {
	for _, query := range [][]byte{nil, testdns.BuildQuery(dnsmessage.TypeA, 1232), testdns.BuildQuery(dnsmessage.TypeAAAA, 0)} {
		resolverResponse, _ := testdns.NewResolver(40)(f.Context(), query)
		f.Add(query, resolverResponse)
	}
	f.Fuzz(func(t *testing.T, query, resolverResponse []byte) {
		response := answerDatagram(t, func(context.Context, []byte) ([]byte, error) {
			return append([]byte(nil), resolverResponse...), nil
		}, query)
		if response == nil {
			return
		}
		parsed, err := parseQuery(query)
		require.NoError(t, err)
		require.Equal(t, query[:2], response[:2], "ID")
		require.LessOrEqual(t, len(response), parsed.maxUDPSize)
	})
}

func FuzzServeStream(f *testing.F) {
	query := testdns.BuildQuery(dnsmessage.TypeA, 0)
	f.Add(append(binary.BigEndian.AppendUint16(nil, uint16(len(query))), query...))
	f.Add([]byte{0xff, 0xff, 0})
	f.Add([]byte{0, 0})
	f.Fuzz(func(t *testing.T, input []byte) {
		synctest.Test(t, func(t *testing.T) {
			clientEnd, serverEnd := net.Pipe()
			go func() { _, _ = clientEnd.Write(input) }()
			go func() {
				defer serverEnd.Close()
				newResponder(testdns.NewResolver(1)).ServeStream(t.Context(), serverEnd)
			}()

			output, err := io.ReadAll(clientEnd)

			require.NoError(t, err)
			for len(output) > 0 {
				end := 2 + int(binary.BigEndian.Uint16(output))
				require.LessOrEqual(t, end, len(output), "length prefix")
				output = output[end:]
			}
		})
	})
}
