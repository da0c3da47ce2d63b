package testbed

import (
	"bytes"
	"fmt"
	"io"
	"log"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tetherline/engine/internal/control"
)

const engineProcessVariable = "TETHERLINE_TEST_ENGINE_PROCESS"

// RunMain is the body of TestMain. In the child of StartEngineProcess it runs
// the engine instead of the tests.
func RunMain(m *testing.M) {
	if os.Getenv(engineProcessVariable) == "" {
		m.Run()
	} else if err := control.RunProcess(&Network{}); err != nil {
		log.Fatal(err)
	}
}

// An EngineProcess is an engine in a child process, with the runtime settings
// that it ships with.
type EngineProcess struct {
	*Engine
	// Stderr is complete after Stop, which also requires exit status 0.
	Stderr bytes.Buffer
	pid    int
}

// StartEngineProcess runs this test executable as the engine and starts its
// tunnel.
func StartEngineProcess(t testing.TB) *EngineProcess {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	process := &EngineProcess{}
	command := exec.Command(executable)
	command.Env = append(os.Environ(), engineProcessVariable+"=1")
	command.Stderr = &process.Stderr
	stdin, err := command.StdinPipe()
	require.NoError(t, err)
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	process.pid = command.Process.Pid

	stdio := struct {
		io.Reader
		io.WriteCloser
	}{stdout, stdin}
	process.Engine = connectEngine(t, stdio, func() {
		exited := make(chan error)
		go func() { exited <- command.Wait() }()
		require.NoError(t, ReceiveValue(t, exited), "stderr: %s", &process.Stderr)
	})
	process.StartTunnel()
	return process
}

// GetPeakRSS returns the most memory that the process has had resident, in
// bytes. It works only on Linux.
func (p *EngineProcess) GetPeakRSS() int {
	p.t.Helper()
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.pid))
	require.NoError(p.t, err)
	_, field, _ := strings.Cut(string(status), "VmHWM:")
	var kibibytes int
	_, err = fmt.Sscan(field, &kibibytes)
	require.NoError(p.t, err)
	return kibibytes << 10
}
