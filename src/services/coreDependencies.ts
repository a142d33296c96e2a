import type { i18n } from 'i18next';

import type { Platform } from '../types/platform';
import type { AtomStore } from '../types/state';
import type { Formatter } from './localization/formatter';
import type { RecordStore } from './storage/recordStore';

/** What every service factory may depend on. */
export interface CoreDependencies {
  platform: Platform;
  store: AtomStore;
  records: RecordStore;
  i18n: i18n;
  formatter: Formatter;
}
