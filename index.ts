import { registerRootComponent } from 'expo';
import { createRootComponent } from '@/createRootComponent';
import { createNativeServices } from '@/services/native';

registerRootComponent(createRootComponent(createNativeServices()));
