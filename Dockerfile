FROM node:22-bookworm-slim

ENV NODE_ENV=production HOST=0.0.0.0
WORKDIR /farol

COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY server/package.json server/
# The other patches are for the phone app's libraries, which this image does not install.
COPY patches/pg-boss+*.patch patches/
RUN npm ci --omit=dev --workspace core --workspace server --include-workspace-root \
  && npm cache clean --force

COPY core/src core/src
COPY server/src server/src

USER node
EXPOSE 3000
# Node is the first process, so that it receives SIGTERM and drains.
CMD ["node", "--import", "tsx", "server/src/main.ts"]
