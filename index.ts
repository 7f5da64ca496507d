import { createPhoneServices } from '~/adapters/phone-services';
import { registerApp } from '~/register-app';

registerApp(createPhoneServices());
