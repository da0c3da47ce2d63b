package control

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log"
	"strings"
	"testing"
	"testing/synctest"

	"github.com/sourcegraph/jsonrpc2"
	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/forward"
	"tetherline/engine/internal/tunnel"
)

const getStatsLine = `{"jsonrpc":"2.0","id":7,"method":"getStats","params":{}}`

type response struct {
	ID     any             `json:"id"`
	Result json.RawMessage `json:"result"`
	Error  *jsonrpc2.Error `json:"error"`
}

// serveLines returns the responses to lines, none of which starts a tunnel.
func serveLines(t *testing.T, lines ...string) (responses []response) {
	t.Helper()
	var output bytes.Buffer
	synctest.Test(t, func(*testing.T) {
		Serve(strings.NewReader(strings.Join(lines, "\n")), &output, nil, forward.Limits{})
	})
	for scanner := bufio.NewScanner(&output); scanner.Scan(); {
		var decoded response
		require.NoError(t, json.Unmarshal(scanner.Bytes(), &decoded))
		responses = append(responses, decoded)
	}
	return responses
}

func TestStatsBeforeStartHaveEveryField(t *testing.T) {
	require.JSONEq(t, `{"uptimeMs": 0, "peers": [], "drops": {
		"icmpPacketCount": 0, "ipv6PacketCount": 0, "unsupportedProtocolCount": 0,
		"blockedDestinationCount": 0, "refusedFlowCount": 0}}`, string(serveLines(t, getStatsLine)[0].Result))
}

func TestBadLineGetsAnErrorAndTheNextLineIsServed(t *testing.T) {
	for name, test := range map[string]struct {
		line         string
		expectedCode int64
	}{
		"not JSON":           {`{"jsonrpc":`, jsonrpc2.CodeParseError},
		"not a message":      {`null`, jsonrpc2.CodeInvalidRequest},
		"bad id":             {`{"id":{},"method":"getStats"}`, jsonrpc2.CodeInvalidRequest},
		"oversized":          {getStatsLine + strings.Repeat(" ", maxLineSize), jsonrpc2.CodeInvalidRequest},
		"unknown method":     {`{"jsonrpc":"2.0","id":1,"method":"reboot"}`, jsonrpc2.CodeMethodNotFound},
		"missing params":     {`{"jsonrpc":"2.0","id":1,"method":"startTunnel"}`, codeServerError},
		"setPeers too early": {`{"jsonrpc":"2.0","id":1,"method":"setPeers","params":{"peers":[]}}`, jsonrpc2.CodeInvalidParams},
	} {
		t.Run(name, func(t *testing.T) {
			responses := serveLines(t, test.line, getStatsLine)

			require.Len(t, responses, 2)
			require.Equal(t, test.expectedCode, responses[0].Error.Code)
			require.NotEmpty(t, responses[1].Result)
		})
	}
}

func TestLineOfExactlyOneMebibyteIsServed(t *testing.T) {
	responses := serveLines(t, getStatsLine+strings.Repeat(" ", maxLineSize-len(getStatsLine)))
	require.Nil(t, responses[0].Error)
}

func TestErrorForInvalidKeyOmitsTheKey(t *testing.T) {
	responses := serveLines(t, `{"jsonrpc":"2.0","id":1,"method":"startTunnel","params":{"privateKey":"c2VjcmV0"}}`)

	require.Contains(t, responses[0].Error.Message, "32 bytes")
	require.NotContains(t, responses[0].Error.Message, "c2VjcmV0")
}

func TestServeReturnsAtEndOfInputWhileOutputIsBlocked(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		reader, writer := io.Pipe()

		Serve(strings.NewReader(getStatsLine), writer, nil, forward.Limits{})

		line, err := bufio.NewReader(reader).ReadString('\n')
		require.NoError(t, err)
		require.Contains(t, line, `"result"`)
	})
}

func FuzzLineStream(f *testing.F) {
	f.Add(getStatsLine + "\r\n\n[]\n{")
	f.Add(`{"jsonrpc":"2.0","id":1,"method":"setPeers","params":{"peers":[{"id":"a"}]}}`)
	f.Add(`{"id":1,"result":null}`)
	f.Fuzz(func(t *testing.T, input string) {
		var output bytes.Buffer
		// The handler starts no tunnel, so that no input opens a socket.
		handler := jsonrpc2.HandlerWithError(func(_ context.Context, _ *jsonrpc2.Conn, request *jsonrpc2.Request) (any, error) {
			return struct{}{}, decodeParams(request, new(tunnel.Config))
		})
		stream := newLineStream(strings.NewReader(input+"\n"+getStatsLine), &output)
		jsonrpc2.NewConn(t.Context(), stream, handler, jsonrpc2.SetLogger(log.New(io.Discard, "", 0)))
		<-stream.flushed

		lines := strings.Split(strings.TrimSpace(output.String()), "\n")
		require.JSONEq(t, `{"jsonrpc":"2.0","id":7,"result":{}}`, lines[len(lines)-1])
	})
}
