import {bundleFunctions} from './bundle';
import {ensurePlaceIndex} from './placeIndex/ensure';

bundleFunctions('lib/index.js', process.env.EXPO_PUBLIC_FUNCTIONS_REGION);
void ensurePlaceIndex();
