import {useState} from 'react';

import {currentAccount} from '@/store/accountStore';

/** The account that the screen opened under, also for clean-ups after it has closed. */
export const useAccount = () => useState(currentAccount)[0];
