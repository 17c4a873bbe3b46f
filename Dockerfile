FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY . .
# Installing also builds the web app and the server into lib/. The image has a Node of its own.
RUN npm ci && npm prune --omit=dev --ignore-scripts && rm -rf node_modules/node node_modules/.bin/node

FROM node:24-bookworm-slim
COPY --from=build /app/node_modules /app/node_modules
COPY --from=build /app/lib /app/lib
COPY --from=build /app/scripts/bin.js /app/scripts/package.json /app/scripts/
RUN chmod +x /app/scripts/bin.js && ln -s /app/scripts/bin.js /usr/local/bin/anime-watch \
  && mkdir -p /data/dumps && chown -R node /data

USER node
VOLUME /data
# So that a file which a command names, as in `anime-watch dump FILE`, can be written and is kept.
WORKDIR /data/dumps
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "/app/lib/server/main.js"]
