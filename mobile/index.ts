import './src/lib/open-log-early';
import 'expo-router/entry';
import './src/lib/reminders/background-tasks';
import './src/lib/shared-script';
