import { auth } from './auth';
import { common } from './common';
import { detail } from './detail';
import { errors } from './errors';
import { live } from './live';
import { meetings } from './meetings';
import { notification } from './notification';
import { paywall } from './paywall';
import { settings } from './settings';

export const vi = { auth, common, detail, errors, live, meetings, notification, paywall, settings };
