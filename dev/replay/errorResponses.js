import { STATUS_CODES } from "node:http";

export const createErrorPage = (status) => ({
    status,
    contentType: "text/html",
    body: `<html><body><center><h1>${status} ${STATUS_CODES[status]}</h1></center></body></html>`
});

/** WMS reports an error with status 200. */
export const createServiceException = (message) => ({
    contentType: "text/xml",
    body:
        '<?xml version="1.0" encoding="UTF-8"?><ServiceExceptionReport version="1.3.0">' +
        `<ServiceException>${message}</ServiceException></ServiceExceptionReport>`
});
