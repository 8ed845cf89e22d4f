export { default } from '../(signed-in)/account/delete';
