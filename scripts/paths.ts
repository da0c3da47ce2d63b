import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

// Android extracts only lib*.so files into the directory that it executes from.
export const ANDROID_ENGINE_PATH = path.join(
  PROJECT_DIRECTORY,
  'modules/sharing/android/src/main/jniLibs/arm64-v8a/libtetherline-engine.so',
);
