import type {ComponentType} from 'react';
import {AppRegistry, type RootTag} from 'react-native';
import './screen.css';

/** Gives a component the whole page once the fonts are in, as they are on a phone at launch. */
export async function mount(Root: ComponentType): Promise<void> {
  await Promise.all([...document.fonts].map(font => font.load()));
  AppRegistry.registerComponent('Leadline', () => Root);
  AppRegistry.runApplication('Leadline', {
    // react-native-web takes an element where React Native takes a number.
    rootTag: document.getElementById('root') as unknown as RootTag,
    initialProps: {},
  });
}
