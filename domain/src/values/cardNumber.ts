import {plainDigits} from './typed';

// As printed on cards: unbroken, in fours, or 4-6-5. Dates and phone numbers group otherwise.
const CARD_NUMBER = /\b([2-6]\d{12,18}|\d{4}([ .-]\d{4}){3}|\d{4}[ .-]\d{6}[ .-]\d{4,5})\b/;

export const holdsCardNumber = (text: string) => CARD_NUMBER.test(plainDigits(text));
