// Runs the Expo CLI until the host exits. The IPC channel closes even when the
// host is killed and cannot send a signal.
process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.channel.unref();

require('expo/bin/cli');
