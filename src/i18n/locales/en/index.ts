import auth from './auth.json';
import common from './common.json';
import equipment from './equipment.json';
import errors from './errors.json';
import fleet from './fleet.json';
import settings from './settings.json';
import vessel from './vessel.json';

export const en = { auth, common, equipment, errors, fleet, settings, vessel };
