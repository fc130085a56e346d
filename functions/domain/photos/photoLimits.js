import { z } from 'zod';

export const MAX_GYM_PHOTOS = 10;
export const MAX_PHOTO_EDGE = 1600;
export const MAX_CAPTION_LENGTH = 120;
export const MAX_UPLOAD_MEGABYTES = 9;

const MAX_BASE64_LENGTH = (MAX_UPLOAD_MEGABYTES * 1024 * 1024 * 4) / 3;

export const imageBase64Schema = z.string().min(1, 'not_an_image').max(MAX_BASE64_LENGTH, 'photo_too_large');

export const photoSizeSchema = z.enum(['card', 'full']);
