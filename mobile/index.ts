// Fast Refresh needs this one first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Launch } from './src/components/app/launch';
import './src/lib/glance/widget-task';
import './src/lib/reminders/background-tasks';
import { loadSharedScriptLate } from './src/lib/shared-script';

registerRootComponent(Launch);
loadSharedScriptLate();
