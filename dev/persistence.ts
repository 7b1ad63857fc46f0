export {persistence} from '@/services/phone/authPersistence';
