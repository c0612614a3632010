import { isPublicAddress } from './integrations/pages/addressRules';
import { runServer } from './runServer';

await runServer({ isAddressAllowed: isPublicAddress, allowedOrigins: [] });
