import { Platform } from 'react-native';

import { setAppState } from './appState';

/** One permission, as Expo reports it. Set `status`, or the `answer` that the user will give. */
export class Permission {
  status = 'undetermined';
  answer = 'granted';
  timesAsked = 0;

  async get() {
    const { status } = this;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }

  async request() {
    if (this.status === 'undetermined') {
      // The system's question takes the app out of the foreground.
      setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
      this.timesAsked++;
      this.status = await this.answer;
      setAppState('active');
    }
    return this.get();
  }
}
