export type PhoneOs = 'android' | 'ios';
