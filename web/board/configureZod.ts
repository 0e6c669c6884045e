import {config} from 'zod';

// The content security policy forbids the `new Function` with which zod compiles schemas.
config({jitless: true});
