import { registerRootComponent } from 'expo';
import App from './App';
import { pollInBackground } from './src/api/pushGateway';
import { startCrashReports } from './src/services/crashReports';
import { defineBackgroundPoll } from './src/services/notifications/backgroundPoll';
import { closeSignInPopup } from './src/services/providers/returnUrl';

startCrashReports();
defineBackgroundPoll(pollInBackground);
if (!closeSignInPopup()) registerRootComponent(App);
