package control

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"reflect"

	"github.com/sourcegraph/jsonrpc2"
)

const (
	maxLineSize       = 1 << 20
	inputQueueLength  = 64
	outputQueueLength = 1024
)

// An inputLine is the text of a line, or the mark of an oversized one.
type inputLine struct {
	text        []byte
	isOversized bool
}

// A lineStream is a jsonrpc2.ObjectStream with one message per line. It answers
// a bad line with an error and continues. Its own goroutines do the I/O, so the
// end of the input is noticed during a slow request or a blocked output, unless
// so many requests are unanswered that both queues are full.
type lineStream struct {
	input chan inputLine
	// inputEnded is closed at the end of the input, before input is drained.
	inputEnded chan struct{}

	output chan []byte
	closed chan struct{}
	// flushed is closed after Close, once output is written.
	flushed chan struct{}
}

func newLineStream(reader io.Reader, writer io.Writer) *lineStream {
	s := &lineStream{
		input:      make(chan inputLine, inputQueueLength),
		inputEnded: make(chan struct{}),
		output:     make(chan []byte, outputQueueLength),
		closed:     make(chan struct{}),
		flushed:    make(chan struct{}),
	}
	go s.readLines(bufio.NewReader(reader))
	go s.writeLines(writer)
	return s
}

func (s *lineStream) readLines(reader *bufio.Reader) {
	defer close(s.inputEnded)
	defer close(s.input)
	for {
		line, err := readLine(reader)
		if line.isOversized || len(bytes.TrimSpace(line.text)) > 0 {
			s.input <- line
		}
		if err != nil {
			return
		}
	}
}

// readLine consumes a line of any length, and keeps at most maxLineSize bytes.
func readLine(reader *bufio.Reader) (inputLine, error) {
	var line inputLine
	for {
		fragment, isPrefix, err := reader.ReadLine()
		if line.isOversized || len(line.text)+len(fragment) > maxLineSize {
			line = inputLine{isOversized: true}
		} else {
			line.text = append(line.text, fragment...)
		}
		if !isPrefix {
			return line, err
		}
	}
}

// writeLines ignores write errors: an app that has gone also ends the input.
func (s *lineStream) writeLines(writer io.Writer) {
	defer close(s.flushed)
	for {
		select {
		case line := <-s.output:
			_, _ = writer.Write(line)
		case <-s.closed:
			for len(s.output) > 0 {
				_, _ = writer.Write(<-s.output)
			}
			return
		}
	}
}

// ReadObject decodes the next valid message into the pointer message. It
// returns io.EOF at the end of the input.
func (s *lineStream) ReadObject(message any) error {
	for line := range s.input {
		var lineErr jsonrpc2.Error
		switch {
		case line.isOversized:
			lineErr = jsonrpc2.Error{Code: jsonrpc2.CodeInvalidRequest, Message: "line exceeds 1 MiB"}
		case !json.Valid(line.text):
			lineErr = jsonrpc2.Error{Code: jsonrpc2.CodeParseError, Message: "line is not valid JSON"}
		case json.Unmarshal(line.text, message) != nil:
			reflect.ValueOf(message).Elem().SetZero()
			lineErr = jsonrpc2.Error{Code: jsonrpc2.CodeInvalidRequest, Message: "line is not one JSON-RPC request or response"}
		default:
			return nil
		}
		if err := s.WriteObject(map[string]any{"jsonrpc": "2.0", "id": nil, "error": lineErr}); err != nil {
			return err
		}
	}
	return io.EOF
}

// WriteObject queues message. It blocks only while the output queue is full.
func (s *lineStream) WriteObject(message any) error {
	line, err := json.Marshal(message)
	if err != nil {
		return err
	}
	select {
	case s.output <- append(line, '\n'):
		return nil
	case <-s.closed:
		return errors.New("output is closed")
	}
}

// countQueuedLines returns the number of lines that wait for the app to read.
func (s *lineStream) countQueuedLines() int {
	return len(s.output)
}

// Close ends the output after the lines already queued.
func (s *lineStream) Close() error {
	close(s.closed)
	return nil
}
