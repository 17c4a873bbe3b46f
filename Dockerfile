FROM node:24-bookworm-slim
WORKDIR /app
COPY . .
# Installing also builds the web app.
RUN npm ci && npm prune --omit=dev --ignore-scripts && npm cache clean --force \
  && mkdir /data && chown node /data

USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "server/main.ts"]
