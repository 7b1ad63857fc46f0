import {router} from 'expo-router';

import type {EntrySet} from '@/domain/entrySet';

/** A screen opened by a link has nothing behind it, so it leaves for the Map. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace('/');

export const showEntry = (id: string) =>
  router.push({pathname: '/entry/[id]', params: {id}});

export const showEditor = (id: string) =>
  router.navigate({pathname: '/editor/[id]', params: {id}});

export const showStory = (of: EntrySet) =>
  router.push({pathname: '/story', params: {of}});
