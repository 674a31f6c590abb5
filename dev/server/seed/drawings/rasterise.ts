import sharp from 'sharp';

process.stdin.pipe(sharp().jpeg()).pipe(process.stdout);
