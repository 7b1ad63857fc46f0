import {router} from 'expo-router';

export const showEncryption = () => router.navigate('/settings/encryption');
