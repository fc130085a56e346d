// Dev entry for the Functions emulator: the production functions with stand-in ports and the shared clock.
import { createFunctions } from '../../functions/createFunctions.js';
import { createStackServices } from '../stack/createStackServices.js';
import { getCurrentStack } from '../stack/stackConfig.js';

export const functions = createFunctions(() => createStackServices(getCurrentStack()));
