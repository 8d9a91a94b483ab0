// Serves the preview's production build on loopback: node dev/server/serveExport.js <port>
const http = require('node:http');
const path = require('node:path');
const serveStatic = require('serve-static');

const { routePdfRequests } = require('./routePdfRequests');

const serveFile = serveStatic(path.join(__dirname, '../dist'));
const handleRequest = routePdfRequests(serveFile);

http
  .createServer((request, response) =>
    handleRequest(request, response, () => response.writeHead(404).end()),
  )
  .listen(Number(process.argv[2]), '127.0.0.1');
