import about from '../../../assets/translations/en/about.json';
import background from '../../../assets/translations/en/background.json';
import calculator from '../../../assets/translations/en/calculator.json';
import common from '../../../assets/translations/en/common.json';
import compass from '../../../assets/translations/en/compass.json';
import crowd from '../../../assets/translations/en/crowd.json';
import data from '../../../assets/translations/en/data.json';
import exportText from '../../../assets/translations/en/exports.json';
import map from '../../../assets/translations/en/map.json';
import record from '../../../assets/translations/en/record.json';
import sensorCheck from '../../../assets/translations/en/sensorCheck.json';
import session from '../../../assets/translations/en/session.json';
import settings from '../../../assets/translations/en/settings.json';
import sharing from '../../../assets/translations/en/sharing.json';
import welcome from '../../../assets/translations/en/welcome.json';

/** One namespace for each feature. */
export const ENGLISH_TRANSLATIONS = {
  about,
  background,
  calculator,
  common,
  compass,
  crowd,
  data,
  exports: exportText,
  map,
  record,
  sensorCheck,
  session,
  settings,
  sharing,
  welcome,
};
