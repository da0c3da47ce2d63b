import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {App} from 'src/App';
import {createRuntime} from 'src/runtime/createRuntime';
import {createAndroidServices} from 'src/services/android/createAndroidServices';

// Created outside React: a session continues when Android destroys the activity.
const runtime = createRuntime(createAndroidServices());

registerRootComponent(() => createElement(App, {runtime}));
